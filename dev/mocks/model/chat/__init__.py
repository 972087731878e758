"""Answers by quoting whole sentences of the prompt. It cannot translate, infer or recall."""

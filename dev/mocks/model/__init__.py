"""A stand-in for the institution's OpenAI-compatible model server. It holds no model."""

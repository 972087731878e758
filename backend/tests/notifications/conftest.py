import smtplib
from email import message_from_bytes, policy

import pytest


class FakeMailServer:
    def __init__(self):
        self.messages = []
        self.connection_error = None
        self.send_error = None

    def connect(self, host, port, timeout):
        if self.connection_error:
            raise self.connection_error
        return self

    def send_message(self, message, to_addrs):
        if self.send_error:
            raise self.send_error
        self.messages.append(message_from_bytes(message.as_bytes(), policy=policy.default))

    def close(self):
        pass


@pytest.fixture
def mail_server(monkeypatch):
    server = FakeMailServer()
    monkeypatch.setattr(smtplib, "SMTP", server.connect)
    return server

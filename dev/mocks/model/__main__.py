"""Starts the model stand-in: `python -m dev.mocks.model --port N`, from the repository root."""

import argparse

import uvicorn

from dev.mocks.model.server import app
from dev.mocks.model.streaming import Pace


def main() -> None:
    parser = argparse.ArgumentParser(description="Serve the model stand-in on loopback.")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument(
        "--start-delay",
        type=float,
        default=Pace.start_delay_seconds,
        help="seconds before an answer's first word",
    )
    parser.add_argument(
        "--word-delay", type=float, default=Pace.word_delay_seconds, help="seconds after each word"
    )
    arguments = parser.parse_args()
    app.state.pace = Pace(arguments.start_delay, arguments.word_delay)
    uvicorn.run(app, host="127.0.0.1", port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()

"""Starts the model stand-in: `python -m dev.mocks.model --port N`, from the repository root."""

import argparse

import uvicorn

from dev.mocks.model.server import app


def main() -> None:
    parser = argparse.ArgumentParser(description="Serve the model stand-in on loopback.")
    parser.add_argument("--port", type=int, required=True)
    uvicorn.run(app, host="127.0.0.1", port=parser.parse_args().port, log_level="warning")


if __name__ == "__main__":
    main()

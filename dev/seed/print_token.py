"""Prints a student's access token or the demo institution's API key."""

import argparse

from sqlalchemy import select

from chiron.accounts.models import User
from chiron.auth.tokens import encode_access_token
from chiron.core.commands import run_async_command
from chiron.core.database import open_system_transaction
from dev.seed.institutions import read_saved_api_key


async def create_access_token(email: str) -> str:
    async with open_system_transaction() as session:
        user = await session.scalar(select(User).where(User.email == email.lower()))
    if user is None:
        raise SystemExit(f"No student of the dev database has the email {email}.")
    return encode_access_token(user)


@run_async_command
async def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run dev:token --", description=__doc__)
    subject = parser.add_mutually_exclusive_group(required=True)
    subject.add_argument("email", nargs="?")
    subject.add_argument("--admin", action="store_true")
    arguments = parser.parse_args()

    api_key = await read_saved_api_key()
    if api_key is None:
        raise SystemExit('The demo content is not loaded. Run "npm run dev" first.')
    print(api_key if arguments.admin else await create_access_token(arguments.email))


if __name__ == "__main__":
    main()

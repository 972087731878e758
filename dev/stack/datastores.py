"""Checks, creates or deletes the PostgreSQL database and the Redis keys of a stack.

Every expected failure exits with one line that names the fix.
"""

import argparse
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 10


def get_database_name() -> str:
    try:
        return str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"])
    except (psycopg.ProgrammingError, KeyError):
        sys.exit("Set DATABASE_URL in the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE.")


def connect_to_database(database_name: str) -> psycopg.Connection:
    database_url = os.environ["DATABASE_URL"]
    try:
        return psycopg.connect(
            database_url,
            dbname=database_name,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        parameters = conninfo_to_dict(database_url)
        # libpq gives no SQLSTATE for a failed connection. FATAL marks a reply from the server.
        if "FATAL" in str(error) or "password" in str(error):
            reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
            sys.exit(f"PostgreSQL refused the login ({reason}). Correct DATABASE_URL in .env.")
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        sys.exit(f"PostgreSQL is unreachable at {address}. Start it, or set DATABASE_URL in .env.")


def connect_to_redis() -> redis.Redis:
    try:
        client = redis.Redis.from_url(
            os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
        client.ping()
    except ValueError:
        sys.exit("Set REDIS_URL in the form redis://HOST:PORT/0.")
    except redis.AuthenticationError:
        sys.exit("Redis refused the login. Correct the password in REDIS_URL in .env.")
    except (redis.ConnectionError, redis.TimeoutError):
        sys.exit("Redis is unreachable. Start it, or set REDIS_URL in .env.")
    return client


def check_servers() -> None:
    with connect_to_database(MAINTENANCE_DATABASE) as connection:
        query = "SELECT 1 FROM pg_available_extensions WHERE name = 'vector'"
        if connection.execute(query).fetchone() is None:
            version = connection.info.server_version // 10_000
            sys.exit(f"PostgreSQL has no vector extension. Install pgvector for version {version}.")
        if connection.info.parameter_status("is_superuser") != "on":
            sys.exit(
                "The role in DATABASE_URL cannot create the vector extension. "
                f'As a superuser, run: ALTER ROLE "{connection.info.user}" SUPERUSER;'
            )
    connect_to_redis().close()


def create_database(database_name: str) -> None:
    with connect_to_database(MAINTENANCE_DATABASE) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def delete_data(database_name: str) -> None:
    with connect_to_database(MAINTENANCE_DATABASE) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))
    with connect_to_redis() as client:
        for key in client.scan_iter(match=f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000):
            client.delete(key)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["check", "create", "delete"])
    action = parser.parse_args().action
    database_name = get_database_name()
    check_servers()
    if action == "create":
        create_database(database_name)
    elif action == "delete":
        delete_data(database_name)


if __name__ == "__main__":
    main()

from alembic import context
from sqlalchemy import NullPool, create_engine

from chiron.core.database import get_database_url
from chiron.metadata import metadata

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()

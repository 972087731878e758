import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from chiron.core.database import get_engine, open_system_transaction
from chiron.metadata import metadata

REACHABLE_TABLES = text("""
    SELECT relname, relrowsecurity AND EXISTS (
        SELECT FROM pg_policies
        WHERE schemaname = 'public' AND tablename = relname AND :role = ANY(roles)
    )
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace
        AND relkind IN ('r', 'p', 'v', 'm')
        AND (has_any_column_privilege(:role, oid, 'SELECT, INSERT, UPDATE')
            OR has_table_privilege(:role, oid, 'DELETE, TRUNCATE'))
""")


@pytest.mark.parametrize("role", ["chiron_student", "chiron_admin"])
async def test_every_table_that_a_role_can_reach_has_a_row_policy(database, role):
    async with open_system_transaction() as session:
        has_policy_by_table = dict((await session.execute(REACHABLE_TABLES, {"role": role})).all())

    assert "courses" in has_policy_by_table
    assert [table for table, has_policy in has_policy_by_table.items() if not has_policy] == []


@pytest.mark.filterwarnings("ignore:Did not recognize type 'vector'")
async def test_migrations_build_the_schema_that_the_models_describe(database):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), metadata)

    async with get_engine().connect() as connection:
        assert await connection.run_sync(list_differences) == []

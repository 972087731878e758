from sqlalchemy import event

from chiron.core.database import get_engine


async def count_queries(client, path):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = get_engine().sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    response = await client.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    response.raise_for_status()
    return len(statements)

"""Row policies for migrations. Released migrations depend on this module: only add to it."""

from alembic import op

STUDENT = "chiron_student"
ADMIN = "chiron_admin"

OWN_USER = "user_id = current_user_id()"
OWN_INSTITUTION = "institution_id = current_institution_id()"
# The subquery obeys the policy on courses. ANY(ARRAY(…)) uses an index; IN (…) does not.
VISIBLE_COURSE = "course_id = ANY(ARRAY(SELECT id FROM courses))"


def build_parent_condition(parent_table: str, column: str) -> str:
    """Return a condition that holds when the role may read the row that `column` refers to."""
    return f"EXISTS (SELECT FROM {parent_table} WHERE {parent_table}.id = {column})"


def grant_rows(
    role: str, privileges: str, table: str, condition: str, *, write_condition: str = "true"
) -> None:
    """Grant `privileges` on the rows that meet `condition`.

    An inserted or updated row must meet `write_condition` as well.
    """
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(f"GRANT {privileges} ON {table} TO {role}")
    op.execute(
        f"CREATE POLICY {role} ON {table} TO {role} "
        f"USING ({condition}) WITH CHECK (({condition}) AND ({write_condition}))"
    )


def grant_media_files(table: str, column: str) -> None:
    """Let a student read the files that `column` names in the rows of `table` visible to them."""
    op.execute(
        f"CREATE POLICY {table}_{column} ON media_files FOR SELECT TO {STUDENT} "
        f"USING (EXISTS (SELECT FROM {table} WHERE {table}.{column} = media_files.key))"
    )

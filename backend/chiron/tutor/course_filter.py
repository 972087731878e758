from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, bindparam, func


def build_course_condition(column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Compare `column` with the `course_id` parameter. None matches every course."""
    return column == func.coalesce(bindparam("course_id", type_=Uuid), column)

import json
from collections.abc import Callable

from sqlalchemy import BindParameter, ColumnElement, Dialect, Float, cast
from sqlalchemy.types import UserDefinedType


class Vector(UserDefinedType[list[float]]):
    """pgvector's column type, whose text form is a JSON array. NULL is not supported."""

    cache_ok = True

    def __init__(self, dimension_count: int) -> None:
        self.dimension_count = dimension_count

    def get_col_spec(self, **_: object) -> str:
        return f"vector({self.dimension_count})"

    def bind_expression(self, bindvalue: BindParameter[list[float]]) -> ColumnElement[list[float]]:
        return cast(bindvalue, self)

    def bind_processor(self, dialect: Dialect) -> Callable[[list[float] | None], str]:
        return json.dumps

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[[str], list[float]]:
        return json.loads

    class comparator_factory(UserDefinedType.Comparator[list[float]]):  # noqa: N801
        def cosine_distance(self, other: list[float]) -> ColumnElement[float]:
            return self.expr.op("<=>", return_type=Float)(other)

from datetime import datetime
from typing import Annotated, Any, ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from chiron.core.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB(none_as_null=True),
    }


def map_parent_key(table_name: str, **column_options: Any) -> MappedColumn[Any]:
    """Map a foreign key to `table_name.id` whose row is deleted with its parent."""
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), **column_options)

from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, CreationTime, map_parent_key


class MediaFile(Base):
    """An immutable file. A student may read it if a record that they may read refers to it."""

    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    institution_id: Mapped[UUID] = map_parent_key("institutions", index=True)
    content_type: Mapped[str]
    created_at: Mapped[CreationTime]

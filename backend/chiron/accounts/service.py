from chiron.accounts.models import User
from chiron.accounts.schemas import ProfileUpdate


def update_profile(*, user: User, changes: ProfileUpdate) -> None:
    for field_name, value in changes.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)

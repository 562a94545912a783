from plantroom.buildings.models import Building
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode


def require_unarchived(building: Building, *, field: str | None = None) -> None:
    """`field` names the body field that held the building's ID."""
    if building.archived:
        raise ApiError(
            ErrorCode.BUILDING_ARCHIVED,
            f"building {building.id} is archived",
            fields={field: FieldErrorCode.ARCHIVED} if field else None,
        )

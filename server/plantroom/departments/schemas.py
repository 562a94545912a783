from uuid import UUID

from plantroom.core.schemas import OMITTED, Name, RequestModel, ResponseModel, UpdateModel


class DepartmentCreate(RequestModel):
    name: Name


class DepartmentUpdate(UpdateModel):
    name: Name = OMITTED


class DepartmentRead(ResponseModel):
    id: UUID
    name: str
    version: int

"""What the seeding steps of one company share."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from io import BytesIO
from random import Random
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.schemas import ClientBuildingRead
from plantroom.companies.models import Company
from plantroom.core.clock import get_local_date
from plantroom.departments.models import Department
from plantroom.jobs.models import Job
from plantroom.media.service import store_upload
from plantroom.media.storage import MediaStorage
from plantroom.templates.schemas import TemplateRead
from plantroom.users.models import User
from plantroom.users.schemas import Role


def create_actor(user: User) -> Actor:
    return Actor(
        id=user.id,
        company_id=user.company_id,
        session_id=uuid4(),
        role=user.role,
        full_name=user.full_name,
        access_version=user.access_version,
    )


@dataclass
class Workspace:
    """`session` is restricted to the company and holds its lock. Records are keyed by name."""

    session: AsyncSession
    storage: MediaStorage
    company: Company
    # The company's file in data/
    source: dict[str, Any]
    now: datetime
    # The user of each role whose login is in dev/accounts.json
    logins: dict[Role, Actor]
    actors: dict[str, Actor]
    departments: dict[str, Department] = field(default_factory=dict)
    templates: dict[str, TemplateRead] = field(default_factory=dict)
    buildings: dict[str, ClientBuildingRead] = field(default_factory=dict)
    # The jobs listed in `source`, by title
    jobs: dict[str, Job] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(0))

    @property
    def manager(self) -> Actor:
        return self.logins[Role.MANAGER]

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.company.time_zone)

    def get_date(self, day_offset: int) -> date:
        """Return the date `day_offset` days after today, in the company's time zone."""
        today = get_local_date(self.now, time_zone=self.company.time_zone)
        return today + timedelta(days=day_offset)

    def get_time(self, day_offset: int, time_of_day: time) -> datetime:
        return datetime.combine(self.get_date(day_offset), time_of_day, self.time_zone)

    def set_clock(self, current_time: datetime) -> time_machine.travel:
        """Return a context in which services see `current_time`, capped at the real time."""
        return time_machine.travel(min(current_time, self.now).timestamp())

    async def upload_file(self, actor: Actor, content: bytes) -> str:
        return await store_upload(
            self.session, actor=actor, storage=self.storage, file=BytesIO(content), key=None
        )

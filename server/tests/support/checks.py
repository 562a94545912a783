"""Visits that check the first unit of equipment of one building."""

from tests.support.api import get_body
from tests.support.visits import READING_ITEM_ID, create_answer, submit_visit


class Checks:
    def __init__(self, workspace, technician, building):
        self.workspace = workspace
        self.technician = technician
        self.building = building
        self.equipment_path = f"/equipment/{building['equipment'][0]['id']}"

    def submit_answer(self, day, *, photos=(), template_id=None, **fields):
        """Return the act of a visit that closed at local midnight, starting `day` of 2026."""
        job = self.workspace.create_job(
            buildingId=self.building["id"],
            assigneeId=self.technician.id,
            checklistTemplateId=template_id,
        )
        photo_keys = [photo["remoteKey"] for photo in photos]
        answer = create_answer(self.building, cumulative=True, photoKeys=photo_keys) | fields
        time = f"2026-{day}T00:00:00+03:00"
        return submit_visit(
            self.technician,
            job,
            startedAt=time,
            closedAt=time,
            answers=[answer],
            photos=list(photos),
        )

    def approve_answer(self, day, **fields):
        act = self.submit_answer(day, **fields)
        self.workspace.decide_act(act, "approve")
        return act

    def get_building(self):
        return get_body(self.technician.get(f"/buildings/{self.building['id']}"))

    def get_open_faults(self):
        return self.get_building()["openFaults"]

    def get_series(self):
        return self.get_building()["equipment"][0]["lastReadings"][READING_ITEM_ID]

from tests.support.api import get_body
from tests.support.cache import download_records

PLAN_FIELDS = {
    "title": "Meter round",
    "startDate": "2027-03-22",
    "localTime": "09:00",
    "intervalCount": 1,
    "intervalUnit": "week",
}


def post_plans(manager, buildings, **fields):
    building_ids = [building["id"] for building in buildings]
    return manager.post("/plans", PLAN_FIELDS | {"buildingIds": building_ids} | fields)


def create_plan(manager, building, **fields):
    return get_body(post_plans(manager, [building], **fields))["items"][0]


def download_jobs(user, status=None):
    """Return the user's jobs by agreed time."""
    jobs = download_records(user)["jobs"].values()
    return sorted(
        (job for job in jobs if status in (None, job["status"])), key=lambda job: job["agreedTime"]
    )

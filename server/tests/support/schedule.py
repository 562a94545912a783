"""Factories for the schedule. Keyword arguments replace fields of the JSON body."""

from tests.support.api import get_body

DAY_HOURS = {"startTime": "08:00", "endTime": "17:00"}
NIGHT_HOURS = {"startTime": "17:00", "endTime": "08:00"}


def post_shift(manager, user, date="2097-07-01", **fields):
    return manager.post("/shifts", {"userId": user.id, "date": date} | DAY_HOURS | fields)


def create_shift(manager, user, date="2097-07-01", **fields):
    return get_body(post_shift(manager, user, date, **fields))


def post_request(user, first_day="2097-07-01", last_day="2097-07-05", **fields):
    body = {"kind": "holiday", "from": first_day, "to": last_day}
    return user.post("/schedule-requests", body | fields)


def create_request(user, *days, **fields):
    return get_body(post_request(user, *days, **fields))


def post_decision(manager, request, decision="approve", **fields):
    path = f"/schedule-requests/{request['id']}/decision"
    return manager.post(path, {"decision": decision} | fields)


def create_holiday(manager, user, *days, **fields):
    return get_body(post_decision(manager, create_request(user, *days, **fields)))

from tests.support.api import get_body


def post_quote(manager, job, **fields):
    body = {"jobId": job["id"], "amount": "2480.50", "text": "New plate exchanger"}
    return manager.post("/quotes", body | fields)


def post_decision(user, quote, decision="approve", **fields):
    body = {"decision": decision, "version": quote["version"]}
    return user.post(f"/quotes/{quote['id']}/decision", body | fields)


def get_quoted_job(user, quote):
    return get_body(user.get(f"/jobs/{quote['jobId']}"))

"""An edit and a conversation in the history of one job."""

from datetime import time, timedelta

from dev.demo.workspace import Workspace
from plantroom.job_history.schemas import JobCommentCreate
from plantroom.job_history.service import create_comment
from plantroom.jobs.planning import update_job
from plantroom.jobs.schemas import JobUpdate
from plantroom.users.schemas import Role

_JOB_TITLE = "Replace the mixing valve"
_COMMENTS = [
    (Role.TECHNICIAN, time(11, 25), "The valve on shelf 4 is DN25, but the pipe here is DN32."),
    (Role.MANAGER, time(11, 48), "Sorry about that. I have ordered a DN32 and told the client."),
]


async def seed_comments(workspace: Workspace) -> None:
    job = workspace.jobs.get(_JOB_TITLE)
    if job is None or job.deadline is None:
        return
    for role, time_of_day, text in _COMMENTS:
        with workspace.set_clock(workspace.get_time(-2, time_of_day)):
            await create_comment(
                workspace.session,
                actor=workspace.logins[role],
                job_id=job.id,
                body=JobCommentCreate(text=text),
            )
    with workspace.set_clock(workspace.get_time(-2, time(11, 52))):
        body = JobUpdate(version=job.version, deadline=job.deadline + timedelta(days=4))
        await update_job(workspace.session, actor=workspace.manager, job_id=job.id, body=body)

import os
from io import BytesIO
from uuid import UUID

from plantroom.core import tenancy
from plantroom.core.database import create_session
from plantroom.media.storage import MediaStorage


def test_stored_file_and_its_directories_are_synced(tmp_path, monkeypatch):
    synced_inodes = set()
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.add(os.fstat(descriptor).st_ino)
    )

    MediaStorage(str(tmp_path)).write_file("company/ab/file.pdf", BytesIO(b"content"))

    assert synced_inodes == {path.stat().st_ino for path in [tmp_path, *tmp_path.rglob("*")]}


def test_silent_lock_holder_does_not_block_its_company(client, workspace, monkeypatch):
    session = create_session(client.app.state.engine)
    with monkeypatch.context() as patch:
        patch.setattr(tenancy, "IDLE_LOCK_HOLDER_TIMEOUT", "100ms")
        client.portal.call(tenancy.lock_company, session, UUID(workspace.company_id))

    response = workspace.admin.post("/departments", {"name": "Heating"})

    client.portal.call(session.invalidate)
    assert response.status_code == 200

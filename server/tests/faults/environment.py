import asyncio
from contextlib import contextmanager
from hashlib import sha256
from http.client import HTTPConnection
from random import randbytes
from uuid import uuid4

import psycopg

from plantroom.companies import service as companies
from plantroom.core.database import open_transaction
from plantroom.migrations.runner import migrate_database
from plantroom.settings import DatabaseSettings
from tests.support.api import ApiUser
from tests.support.deployment import Deployment
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.workspace import Workspace, create_company_body

MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
)


@contextmanager
def run_deployment(cluster, directory):
    with Deployment(database_url=cluster.create_database(), directory=directory) as deployment:
        migrate_database(deployment.database_url)
        yield deployment


def create_company(deployment):
    body = create_company_body()

    async def insert_company():
        settings = DatabaseSettings(database_url=deployment.database_url)
        async with open_transaction(settings) as session:
            await companies.create_company(session, body=body)

    asyncio.run(insert_company())
    return Workspace(ApiUser(deployment.client, body.admin_email))


def create_upload(size=50_000):
    """Return the content and key of a PDF that differs from every other."""
    return b"%PDF-" + randbytes(size) + b"%%EOF", f"{uuid4()}.pdf"


def encode_upload(content):
    return FILE_PART_HEADER + content + b"\r\n--boundary--\r\n"


def start_request(deployment, path, *, user=None, content_type=MULTIPART_TYPE, size=None):
    """Send only the headers of a POST. Without `size`, the body is chunked."""
    connection = HTTPConnection("127.0.0.1", deployment.port, timeout=TIMEOUT_SECONDS)
    connection.putrequest("POST", path)
    connection.putheader("Content-Type", content_type)
    connection.putheader(*(("Content-Length", size) if size else ("Transfer-Encoding", "chunked")))
    if user:
        connection.putheader("Authorization", f"Bearer {user.tokens['accessToken']}")
    connection.endheaders()
    return connection


def fetch_rows(deployment, statement):
    with psycopg.connect(deployment.database_url) as connection:
        return connection.execute(statement).fetchall()


def read_stored_files(deployment):
    """Return the content of each media row by key, and fail if its file is missing or damaged."""
    contents = {}
    for key, path, digest in fetch_rows(
        deployment, "SELECT key, storage_path, sha256 FROM media_files"
    ):
        contents[key] = (deployment.media_directory / path).read_bytes()
        assert sha256(contents[key]).hexdigest() == digest
    return contents

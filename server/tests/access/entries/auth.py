from tests.access.matrix import EVERYONE, PUBLIC, Entry
from tests.support.api import PASSWORD

ENTRIES = [
    Entry("POST /auth/login", PUBLIC),
    Entry("POST /auth/refresh", PUBLIC),
    Entry("POST /auth/logout", PUBLIC),
    Entry("POST /auth/reset-code", PUBLIC),
    Entry("POST /auth/reset-password", PUBLIC),
    Entry(
        "POST /auth/password", EVERYONE, body={"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
]

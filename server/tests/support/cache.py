from collections import defaultdict
from datetime import datetime

from tests.support.api import get_body


class SyncCache:
    """Applies `GET /sync` pages as the app does."""

    def __init__(self, user):
        self.user = user
        self.cursor = None
        self.records = defaultdict(dict)

    def fetch_page(self):
        page = get_body(self.user.get("/sync", **({"since": self.cursor} if self.cursor else {})))
        if page["reset"]:
            self.records.clear()
        for collection, records in page["changes"].items():
            self.records[collection] |= {record["id"]: record for record in records}
        for collection, ids in page["removedIds"].items():
            for record_id in ids:
                self.records[collection].pop(record_id, None)
        self._prune_records(datetime.fromisoformat(page["windowStart"]))
        self.cursor = page["cursor"]
        return page

    def fetch_all_pages(self):
        while self.fetch_page()["hasMore"]:
            pass
        return self.records

    def _prune_records(self, window_start):
        for records in self.records.values():
            for record_id, record in list(records.items()):
                window_time = record.get("windowTime")
                if window_time and datetime.fromisoformat(window_time) < window_start:
                    del records[record_id]


def create_synced_cache(user):
    cache = SyncCache(user)
    cache.fetch_all_pages()
    return cache


def download_records(user):
    """Return what a fresh sign-in downloads, by collection and ID."""
    return SyncCache(user).fetch_all_pages()


def get_notice_kinds(user):
    notices = download_records(user)["notices"].values()
    return [notice["kind"] for notice in sorted(notices, key=lambda notice: notice["createdAt"])]

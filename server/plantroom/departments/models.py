from plantroom.core.models import Record, Synced, Versioned, create_index


class Department(Synced, Versioned, Record, table=True):
    __tablename__ = "departments"
    __table_args__ = (create_index("revision", "id"),)

    name: str

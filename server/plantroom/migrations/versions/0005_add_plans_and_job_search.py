"""Add recurring plans, the job search, and notices about several jobs."""

import sqlalchemy as sa
from alembic import op

from plantroom.migrations.helpers import (
    add_foreign_key,
    add_index,
    create_company_table,
)

revision = "0005"
down_revision = "0004"

# Triggers keep `jobs.search_text` current, whichever code writes a job or renames a building.
_SEARCH_TEXT_SQL = """
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql STABLE SET search_path = public, pg_temp
AS $$ SELECT lower(unaccent(normalize(value))) $$;

CREATE FUNCTION set_job_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := normalize_search_text(concat_ws(' ', NEW.number, NEW.title, (
        SELECT name || ' ' || address FROM buildings
        WHERE company_id = NEW.company_id AND id = NEW.building_id
    )));
    RETURN NEW;
END $$;

CREATE TRIGGER set_search_text BEFORE INSERT OR UPDATE OF title, building_id, search_text ON jobs
FOR EACH ROW EXECUTE FUNCTION set_job_search_text();

CREATE FUNCTION refresh_job_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE jobs SET search_text = '' WHERE company_id = NEW.company_id AND building_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER refresh_search_texts AFTER UPDATE OF name, address ON buildings
FOR EACH ROW EXECUTE FUNCTION refresh_job_search_texts();

UPDATE jobs SET search_text = '';
"""

# LIKE is not leakproof, so under row-level security PostgreSQL would not use the trigram index.
# The function therefore runs as the owner, applies the company condition itself and returns only
# numbers. The statement is dynamic because GIN cannot evaluate LIKE ALL.
_SEARCH_FUNCTION_SQL = r"""
CREATE FUNCTION search_job_numbers(words text[], assignee uuid, below integer, row_count integer)
RETURNS SETOF integer
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    conditions text := '';
    word text;
BEGIN
    FOREACH word IN ARRAY words LOOP
        word := regexp_replace(normalize_search_text(word), '[\\%_]', '\\\&', 'g');
        conditions := conditions || ' AND search_text LIKE ' || quote_literal('%' || word || '%');
    END LOOP;
    RETURN QUERY EXECUTE
        'SELECT number FROM jobs'
        ' WHERE company_id = $1 AND ($2 IS NULL OR assignee_id = $2) AND number < $3'
        ' AND building_id NOT IN (SELECT id FROM buildings WHERE company_id = $1 AND archived)'
        || conditions || ' ORDER BY number DESC LIMIT $4'
    USING current_setting('plantroom.company_id')::uuid, assignee, below, row_count;
END $$;

REVOKE EXECUTE ON FUNCTION search_job_numbers FROM PUBLIC;
"""


def upgrade() -> None:

    create_company_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("checklist_template_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("interval_count", sa.Integer(), nullable=False),
        sa.Column("interval_unit", sa.String(40), nullable=False),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=False),
    )
    add_foreign_key("plans", "building_id", "buildings")
    add_foreign_key("plans", "assignee_id", "users")
    add_foreign_key("plans", "checklist_template_id", "templates")
    add_index("plans", "revision", "id")

    op.add_column("jobs", sa.Column("plan_id", sa.Uuid(), nullable=True))
    op.add_column("jobs", sa.Column("occurrence_date", sa.Date(), nullable=True))
    op.add_column("jobs", sa.Column("interval_count", sa.Integer(), nullable=True))
    op.add_column("jobs", sa.Column("interval_unit", sa.String(40), nullable=True))
    op.add_column("jobs", sa.Column("search_text", sa.String(), nullable=True))
    add_foreign_key("jobs", "plan_id", "plans")
    add_index("jobs", "plan_id", "occurrence_date", unique=True)
    add_index("jobs", "assignee_id", "number")

    op.add_column("notices", sa.Column("job_count", sa.Integer(), nullable=True))

    op.execute(_SEARCH_TEXT_SQL)
    op.create_index(
        "ix_jobs_search_text",
        "jobs",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.execute(_SEARCH_FUNCTION_SQL)

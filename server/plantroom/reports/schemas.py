from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field, field_validator

from plantroom.core.schemas import DecimalString, RequestModel, ResponseModel


class MonthQuery(RequestModel):
    month: date = Field(description="Any day of the month, in the company's time zone.")

    @field_validator("month")
    @classmethod
    def convert_to_first_day(cls, month: date) -> date:
        return month.replace(day=1)


MonthParameters = Annotated[MonthQuery, Query()]


class WorkTotals(ResponseModel):
    done_job_count: int = Field(description="Jobs whose earliest approved visit is in the month.")
    on_time_job_count: int = Field(
        description="Done jobs closed neither after the agreed day nor after the deadline."
    )
    visit_count: int = Field(description="Visits closed in the month, whatever their act's status.")
    on_site_seconds: int = Field(description="From the start to the close of those visits.")


class TechnicianTotals(WorkTotals):
    technician_id: UUID
    full_name: str


class QuoteTotal(ResponseModel):
    currency: str
    amount: DecimalString
    quote_count: int


class MonthJobCount(ResponseModel):
    month: date
    done_job_count: int


class MonthReport(WorkTotals):
    month: date = Field(description="The first day of the month.")
    open_fault_count: int = Field(description="Faults that were open at the end of the month.")
    approved_quotes: list[QuoteTotal] = Field(
        description="Quotes approved in the month, by currency, except those of cancelled jobs."
    )
    waiting_act_count: int
    approved_act_count: int
    approved_act_bytes: int = Field(description="The total size of the approved acts' PDFs.")
    technicians: list[TechnicianTotals] = Field(description="Most done jobs first.")
    trend: list[MonthJobCount] = Field(description="Oldest first, ending with the month.")

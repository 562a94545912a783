"""Turns a mail's content into HTML and plain text in the company's language."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from plantroom.companies.models import Company
from plantroom.companies.schemas import Language
from plantroom.core.texts import load_texts
from plantroom.mail.mailer import PdfAttachment, RenderedMail
from plantroom.mail.models import QueuedMail
from plantroom.users.models import User

_LOCALE_BY_LANGUAGE = {Language.EN: "en_GB", Language.ES: "es_ES", Language.FR: "fr_FR"}

_templates = Environment(
    loader=PackageLoader("plantroom.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailContent:
    # Values of the placeholders in the kind's section of locales/*.toml
    placeholders: dict[str, str] = field(default_factory=dict)
    # The table, keyed by the names in the `labels` section. An empty value has no row.
    rows: dict[str, str | None] = field(default_factory=dict)
    code: str | None = None
    attachments: list[PdfAttachment] = field(default_factory=list)


def format_date(value: date, company: Company) -> str:
    return dates.format_date(value, "long", locale=_LOCALE_BY_LANGUAGE[company.language])


def format_time(value: datetime, company: Company) -> str:
    """Format `value` as a date and time in the company's time zone."""
    local_time = value.astimezone(ZoneInfo(company.time_zone))
    locale = _LOCALE_BY_LANGUAGE[company.language]
    day = dates.format_date(local_time, "full", locale=locale)
    return f"{day}, {dates.format_time(local_time, 'short', locale=locale)}"


def format_money(amount: Decimal, currency: str, company: Company) -> str:
    locale = _LOCALE_BY_LANGUAGE[company.language]
    return numbers.format_currency(amount, currency, locale=locale, decimal_quantization=False)


def render_mail(
    mail: QueuedMail, *, company: Company, user: User, content: MailContent
) -> RenderedMail:
    texts = load_texts("plantroom.mail", company.language)
    placeholders = {"company": company.name, "name": user.full_name} | content.placeholders
    sentences = {
        name: template.format_map(placeholders)
        for name, template in (texts["common"] | texts[mail.kind]).items()
    }
    variables = sentences | {
        "language": company.language,
        "company": company.name,
        "code": content.code,
        "rows": [(texts["labels"][name], value) for name, value in content.rows.items() if value],
    }
    return RenderedMail(
        id=mail.id,
        sender_name=company.name,
        recipient=user.email,
        subject=sentences["subject"],
        text=_templates.get_template("mail.txt").render(variables),
        html=_templates.get_template("mail.html").render(variables),
        attachments=content.attachments,
    )

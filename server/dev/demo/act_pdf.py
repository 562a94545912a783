"""The PDF of a demo act, laid out like the one that the app renders on the phone."""

from dataclasses import dataclass
from datetime import datetime
from io import BytesIO

from fpdf import FPDF

from plantroom.core.schemas import format_decimal
from plantroom.visits.schemas import AnswerInput, AnswerResult, MaterialInput

_TEXT_COLOR = "#16232a"
_MUTED_COLOR = "#55636d"
_BRAND_COLOR = "#0b5d66"
_FAULT_COLOR = "#b91c1c"
_RULE_COLOR = "#dde3e7"

# Lengths in millimetres
_MARGIN = 16
_LINE_HEIGHT = 6.2
_PHOTO_WIDTH = 42
_PHOTO_HEIGHT = 31.5
_SIGNATURE_BLOCK_HEIGHT = 30


@dataclass(frozen=True)
class ActContent:
    number: str
    company_name: str
    building_name: str
    address: str
    technician_name: str
    started_at: datetime
    closed_at: datetime
    work_summary: str
    answers: list[AnswerInput]
    materials: list[MaterialInput]
    photos: list[bytes]
    signer_name: str
    signature: bytes


class _ActDocument(FPDF):
    def set_style(self, style: str = "", *, size: int = 10, color: str = _TEXT_COLOR) -> None:
        self.set_font("Helvetica", style, size)
        self.set_text_color(color)

    def draw_rule(self, *, color: str = _RULE_COLOR, width: float = 0.2, length: float = 0) -> None:
        self.set_draw_color(color)
        self.set_line_width(width)
        self.line(_MARGIN, self.y, _MARGIN + (length or self.epw), self.y)

    def write_heading(self, text: str) -> None:
        self.ln(3)
        self.set_style("B", size=11)
        self.cell(0, 7, text, new_x="LMARGIN", new_y="NEXT")

    def write_last_cell(self, text: str, *, color: str = _TEXT_COLOR) -> None:
        self.set_style("B", color=color)
        self.cell(0, _LINE_HEIGHT, text, align="R", new_x="LMARGIN", new_y="NEXT")

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()


def _write_header(document: _ActDocument, act: ActContent) -> None:
    document.set_style("B", size=20)
    document.cell(90, 9, "Maintenance act")
    document.write_last_cell(act.company_name, color=_BRAND_COLOR)
    document.ln(3)
    document.set_style()
    document.cell(0, 6, f"No. {act.number} · {act.closed_at.day} {act.closed_at:%B %Y}")
    document.ln(9)
    document.draw_rule(color=_BRAND_COLOR, width=0.8)
    document.ln(4)

    duration = f"{act.started_at:%H:%M}\N{EN DASH}{act.closed_at:%H:%M}"
    for style, color, texts in (
        ("", _MUTED_COLOR, ["Building", "Technician", "On site"]),
        ("B", _TEXT_COLOR, [act.building_name, act.technician_name, duration]),
        ("B", _TEXT_COLOR, [act.address]),
    ):
        document.set_style(style, color=color)
        for text in texts:
            document.cell(document.epw / 3, 5, text)
        document.ln()


def _format_result(answer: AnswerInput) -> str:
    result = "Fault" if answer.result == AnswerResult.FAULT else "OK"
    if answer.reading is None:
        return result
    return f"{format_decimal(answer.reading)} {answer.unit} · {result}"


def _write_checklist(document: _ActDocument, answers: list[AnswerInput]) -> None:
    document.write_heading("Checklist")
    previous_label = None
    for answer in answers:
        document.draw_rule()
        label = answer.equipment_label
        document.set_style(color=_MUTED_COLOR)
        document.cell(50, _LINE_HEIGHT, label if label and label != previous_label else "")
        previous_label = label
        document.set_style()
        document.cell(85, _LINE_HEIGHT, answer.text)
        color = _FAULT_COLOR if answer.result == AnswerResult.FAULT else _TEXT_COLOR
        document.write_last_cell(_format_result(answer), color=color)
        if answer.comment:
            document.set_style("I")
            document.set_x(_MARGIN + 50)
            document.cell(0, 5, answer.comment, new_x="LMARGIN", new_y="NEXT")


def _write_materials(document: _ActDocument, materials: list[MaterialInput]) -> None:
    document.write_heading("Materials")
    for material in materials:
        document.draw_rule()
        document.set_style(color=_MUTED_COLOR)
        document.cell(135, _LINE_HEIGHT, material.name)
        document.write_last_cell(f"{format_decimal(material.quantity)} {material.unit}")


def _write_photos(document: _ActDocument, photos: list[bytes]) -> None:
    """`photos` must fit in one row of four."""
    document.ln(4)
    document.reserve_height(_PHOTO_HEIGHT)
    for index, photo in enumerate(photos):
        x = _MARGIN + index * (document.epw - _PHOTO_WIDTH) / 3
        document.image(BytesIO(photo), x, document.y, _PHOTO_WIDTH, _PHOTO_HEIGHT)
    document.ln(_PHOTO_HEIGHT + 2)


def _write_signature(document: _ActDocument, act: ActContent) -> None:
    document.reserve_height(_SIGNATURE_BLOCK_HEIGHT)
    document.image(BytesIO(act.signature), x=_MARGIN + 6, h=22)
    document.draw_rule(color=_TEXT_COLOR, length=85)
    document.set_style()
    document.cell(0, 7, f"**{act.signer_name}**, for the client", markdown=True)


def render_act_pdf(act: ActContent) -> bytes:
    document = _ActDocument()
    document.core_fonts_encoding = "cp1252"
    document.set_margin(_MARGIN)
    document.c_margin = 0
    document.add_page()
    _write_header(document, act)
    document.write_heading("Work done")
    document.set_style()
    document.multi_cell(0, 5, act.work_summary, align="L", new_x="LMARGIN")
    if act.answers:
        _write_checklist(document, act.answers)
    if act.materials:
        _write_materials(document, act.materials)
    _write_photos(document, act.photos)
    _write_signature(document, act)
    return bytes(document.output())

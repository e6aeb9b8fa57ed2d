"""Lays a statement out as an A4 PDF."""

import unicodedata
from io import BytesIO
from pathlib import Path
from threading import Lock
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    LongTable,
    Paragraph,
    SimpleDocTemplate,
    Spacer,
    Table,
)

from wafira.clock import WIB, get_current_time
from wafira.context import get_config
from wafira.customers.models import Language
from wafira.money import format_rupiah
from wafira.statements.service import Statement, StatementRow
from wafira.statements.texts import get_texts

FONT_DIRECTORY = Path(__file__).parent / "data"
REGULAR_FONT = TTFont("PlusJakartaSans-Regular", FONT_DIRECTORY / "PlusJakartaSans-Regular.ttf")
BOLD_FONT = TTFont("PlusJakartaSans-Bold", FONT_DIRECTORY / "PlusJakartaSans-Bold.ttf")
registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)
# Subsetting a font moves a read position that all documents share.
FONT_LOCK = Lock()

ACCENT, MUTED, RULE, TINT = map(HexColor, ("#1c58b8", "#626262", "#dfe2e8", "#f4f5f7"))
MARGIN = 40
COLUMN_WIDTHS = [92, 221, 95, 95]

BODY = ParagraphStyle("body", fontName=REGULAR_FONT.fontName, fontSize=9, leading=13)
CAPTION = ParagraphStyle("caption", BODY, fontSize=7.5, leading=11, textColor=MUTED)
NAME = ParagraphStyle("name", fontName=BOLD_FONT.fontName, fontSize=12, leading=18)
TITLE = ParagraphStyle("title", NAME, fontSize=20, leading=36, textColor=ACCENT)


def to_printable_character(character: str) -> str:
    """Fall back to the unaccented letter, then to "?", where the font has no glyph."""
    for candidate in (character, unicodedata.normalize("NFKD", character)[0]):
        if ord(candidate) in REGULAR_FONT.face.charToGlyph:
            return candidate
    return "?"


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """`Paragraph` parses markup, so `text` is escaped."""
    characters = unicodedata.normalize("NFC", " ".join(text.split()))
    return Paragraph(escape("".join(map(to_printable_character, characters))), style)


def create_summary(statement: Statement, texts: dict[str, str]) -> Table:
    amounts = {
        "opening_balance": statement.opening_balance,
        "money_in": sum(row.change for row in statement.rows if row.change > 0),
        "money_out": -sum(row.change for row in statement.rows if row.change < 0),
        "closing_balance": statement.closing_balance,
    }
    return Table(
        [[texts[key] for key in amounts], [format_rupiah(amount) for amount in amounts.values()]],
        colWidths=sum(COLUMN_WIDTHS) / len(amounts),
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), TINT),
            ("FONT", (0, 0), (-1, 0), REGULAR_FONT.fontName, 8),
            ("FONT", (0, 1), (-1, 1), BOLD_FONT.fontName, 10),
            ("TEXTCOLOR", (0, 0), (-1, 0), MUTED),
            ("TOPPADDING", (0, 0), (-1, 0), 10),
            ("BOTTOMPADDING", (0, 1), (-1, 1), 10),
        ],
    )


def create_row_cells(row: StatementRow, texts: dict[str, str]) -> list[object]:
    facts = [
        texts["reversal" if row.is_reversal else row.type],
        row.is_pending and texts["pending"],
        row.note,
        row.fee and f"{texts['fee']} {format_rupiah(row.fee)}",
        row.reference,
    ]
    return [
        f"{row.posted_at.astimezone(WIB):%d/%m/%Y %H:%M}",
        [
            create_paragraph(row.counterparty, BODY),
            create_paragraph(" · ".join(str(fact) for fact in facts if fact), CAPTION),
        ],
        ("+" if row.change > 0 else "") + format_rupiah(row.change),
        format_rupiah(row.balance),
    ]


def create_row_table(statement: Statement, texts: dict[str, str]) -> Flowable:
    if not statement.rows:
        return create_paragraph(texts["no_rows"], BODY)
    header: list[object] = [texts[key] for key in ("date", "description", "amount", "balance")]
    return LongTable(
        [header, *(create_row_cells(row, texts) for row in statement.rows)],
        colWidths=COLUMN_WIDTHS,
        repeatRows=1,
        style=[
            ("FONT", (0, 0), (-1, 0), BOLD_FONT.fontName, 8.5),
            ("FONT", (0, 1), (-1, -1), REGULAR_FONT.fontName, 8.5),
            ("ALIGN", (2, 0), (-1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 6),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, RULE),
        ],
    )


def render_statement(statement: Statement, holder_name: str, language: Language) -> bytes:
    texts, account = get_texts(language), statement.account
    title = f"{get_config().bank_name} · {texts['title']}"
    issued = f"{texts['issued']} {get_current_time().astimezone(WIB):%d/%m/%Y %H:%M} WIB"

    def draw_footer(canvas: Canvas, _: BaseDocTemplate) -> None:
        canvas.setFont(REGULAR_FONT.fontName, CAPTION.fontSize)
        canvas.setFillColor(MUTED)
        canvas.drawCentredString(
            A4[0] / 2,
            MARGIN / 2,
            f"{account.number} · {issued} · {texts['page']} {canvas.getPageNumber()}",
        )

    flowables = [
        create_paragraph(title, TITLE),
        create_paragraph(holder_name, NAME),
        create_paragraph(f"{texts[account.type]} {account.number}", BODY),
        create_paragraph(
            f"{texts['period']} {statement.month:%d/%m/%Y} – {statement.last_date:%d/%m/%Y}", BODY
        ),
        Spacer(0, 14),
        create_summary(statement, texts),
        Spacer(0, 14),
        create_row_table(statement, texts),
    ]
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=title,
        lang=language.value,
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN,
    )
    with FONT_LOCK:
        document.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()

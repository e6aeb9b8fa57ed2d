"""Lays a statement out as an A4 PDF."""

import unicodedata
from io import BytesIO
from pathlib import Path
from threading import Lock
from xml.sax.saxutils import escape

from anyascii import anyascii
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfdoc import PDFDocument
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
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
from wafira.text_input import collapse_whitespace

FONT_DIRECTORY = Path(__file__).parent / "data"


class SharedFont(TTFont):
    """Embedding a font moves a read position that all documents share, so it takes a lock."""

    embedding_lock = Lock()

    def addObjects(self, doc: PDFDocument) -> None:  # noqa: N802
        with self.embedding_lock:
            super().addObjects(doc)


REGULAR_FONT = SharedFont("PlusJakartaSans-Regular", FONT_DIRECTORY / "PlusJakartaSans-Regular.ttf")
BOLD_FONT = SharedFont("PlusJakartaSans-Bold", FONT_DIRECTORY / "PlusJakartaSans-Bold.ttf")
registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)

ACCENT, MUTED, RULE, TINT = map(HexColor, ("#1c58b8", "#626262", "#dfe2e8", "#f4f5f7"))
MARGIN = 40
FRAME_PADDING = CELL_PADDING = 6
TABLE_WIDTH = A4[0] - 2 * (MARGIN + FRAME_PADDING)
DESCRIPTION_LEFT, DESCRIPTION_WIDTH, AMOUNT_RIGHT = 98, 210, 402

BODY = ParagraphStyle("body", fontName=REGULAR_FONT.fontName, fontSize=9, leading=13)
CAPTION = ParagraphStyle("caption", BODY, fontSize=7.5, leading=11, textColor=MUTED)
HEADING = ParagraphStyle("heading", BODY, fontName=BOLD_FONT.fontName)
NAME = ParagraphStyle("name", fontName=BOLD_FONT.fontName, fontSize=12, leading=18)
TITLE = ParagraphStyle("title", NAME, fontSize=20, leading=36, textColor=ACCENT)


def to_printable_text(text: str) -> str:
    """Romanise each character for which the font has no glyph."""
    characters = unicodedata.normalize("NFC", collapse_whitespace(text))
    return "".join(
        character if ord(character) in REGULAR_FONT.face.charToGlyph else anyascii(character)
        for character in characters
    )


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """`Paragraph` parses markup, so `text` is escaped."""
    return Paragraph(escape(to_printable_text(text)), style)


class TableRow(Flowable):
    """One row, laid out alone: splitting a `Table` across pages takes quadratic time."""

    def __init__(
        self,
        date: str,
        title: str,
        amount: str,
        balance: str,
        caption: str = "",
        style: ParagraphStyle = BODY,
    ) -> None:
        super().__init__()
        self.date, self.amount, self.balance, self.style = date, amount, balance, style
        self.lines = [
            (line, line_style)
            for text, line_style in ((title, style), (caption, CAPTION))
            for line in simpleSplit(
                to_printable_text(text), line_style.fontName, line_style.fontSize, DESCRIPTION_WIDTH
            )
        ]
        self.width = TABLE_WIDTH
        self.height = 2 * CELL_PADDING + sum(line_style.leading for _, line_style in self.lines)

    def set_style(self, style: ParagraphStyle) -> None:
        self.canv.setFont(style.fontName, style.fontSize)
        self.canv.setFillColor(style.textColor)

    def draw(self) -> None:
        baseline = self.height - CELL_PADDING - self.style.fontSize
        self.set_style(self.style)
        self.canv.drawString(CELL_PADDING, baseline, self.date)
        self.canv.drawRightString(AMOUNT_RIGHT, baseline, self.amount)
        self.canv.drawRightString(TABLE_WIDTH - CELL_PADDING, baseline, self.balance)
        for line, style in self.lines:
            self.set_style(style)
            self.canv.drawString(DESCRIPTION_LEFT, baseline, line)
            baseline -= style.leading
        self.canv.setStrokeColor(RULE)
        self.canv.line(0, 0, TABLE_WIDTH, 0)


def create_summary(statement: Statement, texts: dict[str, str]) -> Table:
    amounts = {
        "opening_balance": statement.opening_balance,
        "money_in": sum(row.change for row in statement.rows if row.change > 0),
        "money_out": -sum(row.change for row in statement.rows if row.change < 0),
        "closing_balance": statement.closing_balance,
    }
    return Table(
        [[texts[key] for key in amounts], [format_rupiah(amount) for amount in amounts.values()]],
        colWidths=TABLE_WIDTH / len(amounts),
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), TINT),
            ("FONT", (0, 0), (-1, 0), REGULAR_FONT.fontName, 8),
            ("FONT", (0, 1), (-1, 1), BOLD_FONT.fontName, 10),
            ("TEXTCOLOR", (0, 0), (-1, 0), MUTED),
            ("TOPPADDING", (0, 0), (-1, 0), 10),
            ("BOTTOMPADDING", (0, 1), (-1, 1), 10),
        ],
    )


def create_table_row(row: StatementRow, texts: dict[str, str]) -> TableRow:
    facts = [
        texts["reversal" if row.is_reversal else row.type],
        row.is_pending and texts["pending"],
        row.note,
        row.fee and f"{texts['fee']} {format_rupiah(row.fee)}",
        row.reference,
    ]
    return TableRow(
        date=f"{row.posted_at.astimezone(WIB):%d/%m/%Y  %H:%M}",
        title=row.counterparty,
        caption=" · ".join(str(fact) for fact in facts if fact),
        amount=("+" if row.change > 0 else "") + format_rupiah(row.change),
        balance=format_rupiah(row.balance),
    )


def render_statement(statement: Statement, holder_name: str, language: Language) -> bytes:
    texts, account = get_texts(language), statement.account
    title = f"{get_config().bank_name} · {texts['title']}"
    issued = f"{texts['issued']} {get_current_time().astimezone(WIB):%d/%m/%Y %H:%M} WIB"

    header = TableRow(
        texts["date"], texts["description"], texts["amount"], texts["balance"], style=HEADING
    )
    rows = [create_table_row(row, texts) for row in statement.rows]

    def draw_footer(canvas: Canvas, _: BaseDocTemplate) -> None:
        canvas.setFont(REGULAR_FONT.fontName, CAPTION.fontSize)
        canvas.setFillColor(MUTED)
        canvas.drawCentredString(
            A4[0] / 2,
            MARGIN / 2,
            f"{account.number} · {issued} · {texts['page']} {canvas.getPageNumber()}",
        )

    def draw_header_and_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
        header.drawOn(canvas, MARGIN + FRAME_PADDING, A4[1] - MARGIN - FRAME_PADDING)
        draw_footer(canvas, document)

    flowables: list[Flowable] = [
        create_paragraph(title, TITLE),
        create_paragraph(holder_name, NAME),
        create_paragraph(f"{texts[account.type]} {account.number}", BODY),
        create_paragraph(
            f"{texts['period']} {statement.month:%d/%m/%Y} – {statement.last_date:%d/%m/%Y}", BODY
        ),
        Spacer(0, 14),
        create_summary(statement, texts),
        Spacer(0, 14),
        *([header, *rows] if rows else [create_paragraph(texts["no_rows"], BODY)]),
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
    document.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_header_and_footer)
    return output.getvalue()

import asyncio
from pathlib import Path

from plantroom.core.clock import get_current_time
from plantroom.mail.mailer import RenderedMail


class FileMailer:
    """Writes each mail as files under `<directory>/<recipient>/`, and sends nothing."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def send_mail(self, mail: RenderedMail) -> None:
        text_path = await asyncio.to_thread(self._write_files, mail)
        print(f"Mail to {mail.recipient}: {text_path}")

    def _write_files(self, mail: RenderedMail) -> Path:
        directory = self._directory / mail.recipient.replace("/", "_")
        directory.mkdir(parents=True, exist_ok=True)
        stem = f"{get_current_time():%Y%m%d-%H%M%S-%f}"
        for attachment in mail.attachments:
            (directory / f"{stem}-{attachment.filename}").write_bytes(attachment.content)
        (directory / f"{stem}.html").write_text(mail.html, encoding="utf-8")
        text_path = directory / f"{stem}.txt"
        text_path.write_text(f"Subject: {mail.subject}\n\n{mail.text}", encoding="utf-8")
        return text_path

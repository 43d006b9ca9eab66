"""Reads plans from Markdown files, and finds the images that Markdown refers to."""

import io
import re
from collections.abc import Iterator
from pathlib import Path
from urllib.parse import unquote

from markdown_it import MarkdownIt
from markdown_it.token import Token

from safety_alert.importers.files import read_file_bytes, read_file_text
from safety_alert.importers.records import InvalidFieldError
from safety_alert.schemas.plans import PlanDocumentInput, PlanImageInput

MARKDOWN_SUFFIXES = (".md", ".markdown", ".txt")
FRONT_MATTER_PATTERN = re.compile(
    r"\A--- *\n+(\w[\w-]*:.*\n(?:(?:\w[\w-]*:|[ \t]|- ).*\n|\n)*)--- *\n"
)
FRONT_MATTER_TITLE_PATTERN = re.compile(r"^title: *(['\"]?)(.+?)\1 *$", re.MULTILINE)
HTML_IMAGE_PATTERN = re.compile(r"<(img|svg|picture)\b", re.IGNORECASE)
URL_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:|//", re.IGNORECASE)


class _VerbatimLinkParser(MarkdownIt):
    """Keeps link destinations as written. The default percent-encodes them and drops some."""

    def normalizeLink(self, url: str) -> str:  # noqa: N802
        return url

    def validateLink(self, url: str) -> bool:  # noqa: N802
        return True


# The app's parser uses this preset too: tables are on, and HTML is plain text.
_parser = _VerbatimLinkParser("js-default")


def list_image_references(body: str) -> list[str]:
    """Return each image destination once. Refuses an image that the phone could not store."""
    references = []
    for token in _iterate_inline_tokens(body):
        if token.type == "text" and HTML_IMAGE_PATTERN.search(token.content):
            raise InvalidFieldError(
                "body", "has an HTML image, which the app cannot show; use ![description](file.png)"
            )
        if token.type == "image":
            references.append(str(token.attrs["src"]))
    for reference in references:
        if URL_PATTERN.match(reference):
            raise InvalidFieldError(
                "body",
                f'image "{reference:.100}" is a URL, which the app cannot store for offline use; '
                "supply the image as a file and refer to it by a relative path",
            )
    return list(dict.fromkeys(references))


def read_plan(path: Path) -> PlanDocumentInput:
    text = io.StringIO(read_file_text(path), newline=None).read()
    # Markdown does not recognise a heading or list marker that a no-break space follows.
    title, body = _split_title(text.replace("\N{NO-BREAK SPACE}", " ").lstrip())
    images = [_read_image(path.parent, reference) for reference in list_image_references(body)]
    file_title = re.sub(r"[-_]+", " ", path.stem)
    return PlanDocumentInput(
        title=title or file_title[:1].upper() + file_title[1:], body=body, images=images
    )


def _iterate_inline_tokens(text: str) -> Iterator[Token]:
    for block in _parser.parse(text):
        yield from block.children or []


def _split_title(text: str) -> tuple[str | None, str]:
    """Return the title, from front matter or an opening level 1 heading, and the other text."""
    title = None
    if front_matter := FRONT_MATTER_PATTERN.match(text):
        text = text[front_matter.end() :]
        if title_match := FRONT_MATTER_TITLE_PATTERN.search(front_matter[1]):
            title = title_match[2]
    match _parser.parse(text):
        case [Token(tag="h1", map=[_, end_line]), Token(children=list(children)), *_]:
            heading = "".join(token.content for token in children if token.type != "image")
            if title in (None, heading):
                return heading, "\n".join(text.split("\n")[end_line:])
    return title, text


def _read_image(directory: Path, reference: str) -> PlanImageInput:
    path = directory / unquote(reference)
    if not path.is_file():
        raise InvalidFieldError("body", f'image "{reference}" is not a file in {directory}')
    # Otherwise a plan could publish any image that the administrator's account can read.
    if not path.resolve().is_relative_to(directory.resolve()):
        raise InvalidFieldError(
            "body", f'image "{reference}" is outside {directory}; move it into that directory'
        )
    return PlanImageInput.model_construct(reference=reference, data=read_file_bytes(path))

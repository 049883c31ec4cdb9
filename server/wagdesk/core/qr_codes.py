"""Tokens and images of staff badges and owner passes."""

import base64
import io
import secrets

import segno

# The capacity of a QR code, so that any code held up to the camera is "not recognized" instead of invalid.
MAX_SCANNED_LENGTH = 7089


def generate_qr_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


def render_qr_png(token: str) -> bytes:
    output = io.BytesIO()
    segno.make_qr(token, error="m").save(output, kind="png", scale=12)
    return output.getvalue()


def render_qr_data_uri(token: str) -> str:
    return f"data:image/png;base64,{base64.b64encode(render_qr_png(token)).decode()}"

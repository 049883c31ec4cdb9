from flask import render_template

from wagdesk.core.records import insert_record
from wagdesk.core.transactions import run_after_commit
from wagdesk.locations.models import Location
from wagdesk.notifications.models import OutboxMessage
from wagdesk.notifications.tasks import deliver_outbox
from wagdesk.owners.models import Owner


def queue_mail(
    location: Location,
    owner: Owner,
    subject: str,
    template_name: str,
    *,
    include_qr_code: bool = False,
    **template_context: object,
) -> None:
    """Render `templates/mail/<template_name>.{txt,html}` into the outbox, if `owner` has an e-mail."""
    if owner.email is None:
        return
    template_context |= {
        "location": location,
        "owner": owner,
        "subject": subject,
        "include_qr_code": include_qr_code,
    }
    insert_record(
        OutboxMessage(
            location_id=location.id,
            sender_name=location.name,
            recipient=owner.email,
            subject=subject,
            text_body=render_template(f"mail/{template_name}.txt", **template_context),
            html_body=render_template(f"mail/{template_name}.html", **template_context),
            qr_token=owner.owner_qr_token if include_qr_code else None,
        )
    )
    # If the broker is down, the periodic run of the same task sends the message.
    run_after_commit(lambda: deliver_outbox.apply_async(retry=False))

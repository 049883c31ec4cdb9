import click
from flask import Blueprint
from marshmallow import ValidationError

from wagdesk.auth import operations
from wagdesk.auth.schemas import CredentialsSchema
from wagdesk.core.transactions import commit_transaction

MIN_PASSWORD_LENGTH = 8

blueprint = Blueprint("auth_commands", __name__, cli_group=None)


@blueprint.cli.command("create-admin")
@click.option("--email", prompt=True)
@click.password_option()
def create_admin(email: str, password: str) -> None:
    """Create an administrator, who can add locations and bind devices."""
    email, password = validate_credentials(email, password)
    if operations.find_administrator(email):
        raise click.ClickException(f"Administrator {email} already exists; use reset-password.")
    operations.create_administrator(email, password)
    commit_transaction()
    click.echo(f"Created administrator {email}.")


@blueprint.cli.command("reset-password")
@click.option("--email", prompt=True)
@click.password_option()
def reset_password(email: str, password: str) -> None:
    """Set an administrator's password and clear their sign-in lockout."""
    email, password = validate_credentials(email, password)
    administrator = operations.find_administrator(email)
    if administrator is None:
        raise click.ClickException(f"Administrator {email} does not exist; use create-admin.")
    operations.set_password(administrator, password)
    commit_transaction()
    click.echo(f"Changed the password of {email}.")


def validate_credentials(email: str, password: str) -> tuple[str, str]:
    """Return `email` and `password` normalized as the sign-in route normalizes them."""
    try:
        credentials = CredentialsSchema().load({"email": email, "password": password})
    except ValidationError as error:
        option_name, messages = next(iter(error.messages_dict.items()))
        raise click.BadParameter(messages[0], param_hint=f"--{option_name}") from None
    if len(credentials["password"]) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"Use {MIN_PASSWORD_LENGTH} characters or more.", param_hint="--password")
    return credentials["email"], credentials["password"]

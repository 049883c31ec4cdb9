"""Development entry points and stand-ins. Nothing in `wagdesk` imports this package."""

"""Builds small CAP messages. A value of None omits its element."""

SENT_TIME = "2030-03-04T11:00:00+00:00"


def build_elements(**values):
    return "".join(f"<{name}>{text}</{name}>" for name, text in values.items() if text is not None)


def build_info(**values):
    defaults = {
        "category": "Fire",
        "event": "Fire alarm",
        "urgency": "Immediate",
        "severity": "Severe",
        "certainty": "Observed",
        "headline": "Fire in Block A",
        "description": "Smoke on floor 2.",
    }
    return build_elements(info=build_elements(**defaults | values))


def build_message(infos=None, version="1.2", **values):
    defaults = {
        "identifier": "1",
        "sender": "panel",
        "sent": SENT_TIME,
        "status": "Actual",
        "msgType": "Alert",
    }
    content = build_elements(**defaults | values) + (build_info() if infos is None else infos)
    return f'<alert xmlns="urn:oasis:names:tc:emergency:cap:{version}">{content}</alert>'


def build_follow_up(message_type, infos=None, **values):
    """Return a later message that refers to the default message."""
    defaults = {
        "identifier": "2",
        "sent": "2030-03-04T11:30:00+00:00",
        "references": f"panel,1,{SENT_TIME}",
    }
    return build_message(infos, msgType=message_type, **defaults | values)

from decimal import Decimal

from django.db import models


def build_range_constraint(
    field_name: str, minimum: Decimal | int, maximum: Decimal | int
) -> models.CheckConstraint:
    """Require `minimum <= field <= maximum`. NULL passes."""
    return models.CheckConstraint(
        name=f"%(class)s_{field_name}_in_range",
        condition=models.Q(**{f"{field_name}__range": (minimum, maximum)}),
        violation_error_message=f"{field_name} must be between {minimum} and {maximum}.",
    )

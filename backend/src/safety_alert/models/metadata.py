import importlib
import pkgutil

from sqlalchemy import MetaData

from safety_alert import models
from safety_alert.models.base import Base


def load_metadata() -> MetaData:
    """Return the metadata of all tables. A table registers itself when its module is imported."""
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata

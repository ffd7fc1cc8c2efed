"""API server of Aangan."""

__version__ = "0.1.0"

import re
from pathlib import Path

import pytest

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "aangan"
LAYERS = [
    "text_matching geo",
    "core",
    "auth association",
    "media gazetteer gotras audit",
    "members",
    "notifications reports",
    "news chat nearby facilities professionals families member_imports",
    "matrimony",
    "account photos",
    "moderation",
]
LAYER_INDEXES = {
    package: index for index, packages in enumerate(LAYERS) for package in packages.split()
}


@pytest.mark.parametrize(
    "package",
    sorted(
        path.parent.name
        for path in PACKAGE_DIRECTORY.glob("*/__init__.py")
        if path.parent.name != "migrations"
    ),
)
def test_package_imports_only_lower_layers(package):
    source = "".join(path.read_text() for path in (PACKAGE_DIRECTORY / package).glob("*.py"))
    imported_packages = set(re.findall(r"^from aangan\.(\w+)", source, re.MULTILINE)) - {package}
    assert [
        name for name in imported_packages if LAYER_INDEXES[name] >= LAYER_INDEXES[package]
    ] == []


def test_production_code_imports_no_development_code():
    source = "".join(path.read_text() for path in PACKAGE_DIRECTORY.rglob("*.py"))
    assert re.findall(r"^\s*(?:from|import) (?:dev|tests|benchmarks)\b", source, re.MULTILINE) == []

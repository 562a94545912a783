import pytest

from plantroom.cli import report_errors
from plantroom.settings import Settings

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql:///plantroom",
    "SECRET_KEY": "0123456789abcdef" * 2,
    "MEDIA_URL": "/var/lib/plantroom/media",
}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short-0123456789"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "changeme" * 4),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/plantroom"),
        ("DATABASE_URL", "postgresql://user:pass@localhost:hunter2/plantroom"),
        ("MEDIA_URL", "relative/directory"),
        ("MEDIA_URL", "memory://media"),
        ("BROKER_URL", "localhost:6379"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_bad_setting_is_reported_in_one_line_without_its_value(monkeypatch, name, value):
    for variable in (VALID_VARIABLES | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit) as exit_details, report_errors():
        Settings()

    [line] = str(exit_details.value).splitlines()
    assert line.startswith(f"{name}: ")
    assert value not in line
    assert "hunter2" not in line

from io import BytesIO

from openpyxl import Workbook

from plantroom.imports.parsing import parse_file

HEADER = ["Name", "Address", "Notes", "Equipment kind", "Equipment label", "Serial number"]


def create_csv(*lines, encoding="utf-8"):
    return "\n".join([",".join(HEADER), *lines]).encode(encoding)


def create_workbook(*rows):
    workbook = Workbook()
    for row in (HEADER, *rows):
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_buildings(content):
    """Return each building of a valid file as (name, address, notes, units)."""
    parsed_file = parse_file(content)
    assert parsed_file.errors == []
    return [
        (
            building.name,
            building.address,
            building.notes,
            [(unit.kind, unit.label, unit.serial) for unit in building.unit_by_key.values()],
        )
        for building in parsed_file.building_by_key.values()
    ]


def read_errors(content):
    return [(error.row, error.column, error.cause) for error in parse_file(content).errors]


def send_import(user, content, *, idempotency_key=None, data=None, **params):
    return user.send_request(
        "POST",
        "/imports/buildings",
        files={"file": ("upload", content)},
        data=data,
        params=params,
        idempotency_key=idempotency_key,
    )

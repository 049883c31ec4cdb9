from decimal import Decimal

import pytest

from wagdesk.core.csv_export import build_csv_export


def export_cell(cell):
    return build_csv_export("test.csv", ["Value"], [[cell]]).content.splitlines()[1]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1"])
def test_formula_text_is_escaped(text):
    assert export_cell(text) == f'"\'{text}"'


def test_negative_number_is_not_escaped():
    assert export_cell(Decimal("-5.00")) == '"-5.00"'

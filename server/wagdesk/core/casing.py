"""Conversion of Python attribute names to the API's camelCase keys."""


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)

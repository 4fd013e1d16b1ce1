from rest_framework.fields import Field
from rest_framework_dataclasses.serializers import DataclassSerializer


class ResultSerializer(DataclassSerializer):
    # Declares the OpenAPI schema of a dataclass that a view returns. Every field is always
    # present in the response, including those with a default.

    @property
    def serializer_dataclass_field(self) -> type[DataclassSerializer]:
        return ResultSerializer

    def get_fields(self) -> dict[str, Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields

from tests.factories import get_error_code


def test_path_without_a_route_has_the_standard_error_shape(client):
    response = client.get("/supplies/not-a-uuid")

    assert (response.status_code, get_error_code(response)) == (404, "not_found")

{% extends "admin/login.html" %}

{% block content %}
<form method="post" id="login-form">
  {% csrf_token %}
  {% for error in form.non_field_errors %}<p class="errornote">{{ error }}</p>{% endfor %}
  {% for field in form %}<div class="form-row">{{ field.as_field_group }}</div>{% endfor %}
  <input type="hidden" name="next" value="{{ next }}">
  <div class="submit-row"><input type="submit" value="Log in"></div>
</form>
{% endblock %}

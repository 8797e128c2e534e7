{% extends "admin/layout.html" %}
{% from "admin/components.html" import render_icon %}
{% set section = "Files" %}
{% block title %}Files{% endblock %}
{% block subtitle %}Download questions, change many at once in a text editor, and upload them again.{% endblock %}
{% block actions %}{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin/transfer.css">
{% endblock %}
{% block content %}
{% if result is defined %}
{% include "admin/transfer/summary.html" %}
{% elif faults is defined %}
{% include "admin/transfer/faults.html" %}
{% endif %}
<div class="columns">
  <form class="card upload" method="post" action="/admin/files" enctype="multipart/form-data">
    <div class="stack">
      <h2>Upload</h2>
      <p class="secondary">
        A new id adds a question, and an existing id replaces that question. If any question has a
        problem, nothing is changed.
      </p>
    </div>
    <div class="file-field">
      <span class="icon-tile accent">{{ render_icon("upload") }}</span>
      <label for="files">Question files</label>
      {% if is_file_missing is defined %}
      <p class="field-error" id="files-note" role="alert">Choose a file first.</p>
      {% else %}
      <p class="caption" id="files-note">YAML, up to 20 MB in all</p>
      {% endif %}
      <input id="files" name="files" type="file" accept=".yaml,.yml,.txt" aria-describedby="files-note" multiple required>
    </div>
    <button class="button">Upload questions</button>
  </form>
  <section class="card downloads">
    <div class="stack">
      <h2>Download</h2>
      <p class="secondary">
        A whole bank, retired questions included. For a part of one,
        <a href="/admin/questions">filter the list</a> and download from there.
      </p>
    </div>
    {% for blueprint in blueprints %}
    <a class="download" href="/admin/files/download?certification={{ blueprint.id }}">
      <span class="icon-tile accent">{{ render_icon("file") }}</span>
      <div>
        {{ blueprint.name }}
        <p class="caption">{{ blueprint.code }} · YAML</p>
      </div>
      {{ render_icon("download") }}
    </a>
    {% endfor %}
    <ul class="caption">
      <li>Keep each <code>version</code> line. It protects what others change in the meantime.</li>
      <li>Keep each option under its <code>key</code>. Past answers refer to it.</li>
      <li>Deleting a question from the file doesn't retire it. Add <code>retired: true</code>.</li>
    </ul>
  </section>
</div>
{% endblock %}

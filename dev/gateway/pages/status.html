<main>
  <span class="badge {{outcome}}">
    <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#{{outcome}}" /></svg>
  </span>
  <h1>{{text.title}}</h1>
  <p>{{text.body}}</p>
</main>

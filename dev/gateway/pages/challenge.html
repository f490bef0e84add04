<main>
  <header>
    <span class="badge">
      <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#shield" /></svg>
    </span>
    <strong>{{text.bank}}</strong>
    <span class="tag">3-D Secure</span>
  </header>
  <h1>{{text.title}}</h1>
  <p>{{text.lead}}</p>
  <dl>
    <dt>{{text.seller}}</dt>
    <dd>{{sellerName}}</dd>
    {{#description}}
    <dt>{{text.description}}</dt>
    <dd>{{description}}</dd>
    {{/description}}
    <dt>{{text.amount}}</dt>
    <dd class="amount">{{amount}}</dd>
  </dl>
  <form method="post" target="_top">
    <button class="primary" name="answer" value="approve">{{text.approve}}</button>
    <button class="outline" name="answer" value="fail">{{text.fail}}</button>
  </form>
</main>

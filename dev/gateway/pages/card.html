<form method="post" novalidate>
  <div class="field wide">
    <label for="number">{{text.number}}</label>
    <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#card" /></svg>
    <input
      id="number"
      name="number"
      inputmode="numeric"
      autocomplete="cc-number"
      placeholder="•••• •••• •••• ••••"
      aria-describedby="number-error"
    />
    <p class="error" id="number-error" role="alert" data-text="{{text.numberError}}"></p>
  </div>
  <div class="field">
    <label for="expiry">{{text.expiry}}</label>
    <input
      id="expiry"
      name="expiry"
      inputmode="numeric"
      autocomplete="cc-exp"
      placeholder="{{text.expiryHint}}"
      aria-describedby="expiry-error"
    />
    <p class="error" id="expiry-error" role="alert" data-text="{{text.expiryError}}"></p>
  </div>
  <div class="field">
    <label for="code">{{text.code}}</label>
    <input
      id="code"
      name="code"
      inputmode="numeric"
      autocomplete="cc-csc"
      placeholder="CVC"
      aria-describedby="code-error"
    />
    <p class="error" id="code-error" role="alert" data-text="{{text.codeError}}"></p>
  </div>
  <button class="main wide" disabled>
    <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#lock" /></svg>
    {{text.pay}} {{amount}}
  </button>
  <p class="error foot wide" id="failure" role="alert" data-text="{{text.failure}}"></p>
  <p class="foot wide" id="promise">{{text.promise}}</p>
</form>
<script type="module" src="/assets/card.js"></script>

const form = document.querySelector('form');
const button = form.querySelector('button');
const failure = document.getElementById('failure');
const inputs = [...form.querySelectorAll('input')];

const FIELDS = {
  number: {
    format: (digits) => digits.slice(0, 19).replace(/(\d{4})(?=\d)/g, '$1 '),
    isValid: (digits) => digits.length >= 13,
  },
  expiry: {
    format: (digits) =>
      digits
        .replace(/^[2-9]/, '0$&')
        .replace(/^(\d\d)20(\d\d)$/, '$1$2')
        .slice(0, 4)
        .replace(/^(\d\d)(?=\d)/, '$1 / '),
    isValid(digits) {
      const month = Number(digits.slice(0, 2));
      const firstDayAfter = new Date(2000 + Number(digits.slice(2)), month);
      return digits.length === 4 && month >= 1 && month <= 12 && firstDayAfter > new Date();
    },
  },
  code: {
    format: (digits) => digits.slice(0, 4),
    isValid: (digits) => digits.length >= 3,
  },
};

const digitsOf = (text) => text.replace(/\D/g, '');

function show(message, visible) {
  message.textContent = visible ? message.dataset.text : '';
}

function markInvalid(input, invalid) {
  input.setAttribute('aria-invalid', invalid);
  show(document.getElementById(`${input.id}-error`), invalid);
}

function check(input) {
  const valid = FIELDS[input.name].isValid(digitsOf(input.value));
  markInvalid(input, !valid);
  return valid;
}

// The caret keeps as many digits to its right as it had, so that editing in the middle works.
function reformat(input) {
  const digitsAfterCaret = digitsOf(input.value.slice(input.selectionEnd)).length;
  input.value = FIELDS[input.name].format(digitsOf(input.value));
  const caret = input.value.search(new RegExp(`(\\D*\\d){${digitsAfterCaret}}$`));
  input.setSelectionRange(caret, caret);
}

function setBusy(busy) {
  button.disabled = busy;
  button.setAttribute('aria-busy', busy);
}

async function sendCard() {
  const body = new URLSearchParams(new FormData(form));
  const response = await fetch(window.location.href, { method: 'POST', body });
  return (await response.json()).nextUrl;
}

async function pay(event) {
  event.preventDefault();
  const [firstInvalid] = inputs.filter((input) => !check(input));
  if (firstInvalid) return firstInvalid.focus();

  setBusy(true);
  show(failure, false);
  const nextUrl = await sendCard().catch(() => null);
  if (nextUrl) {
    // As at the real gateway, the whole window leaves, also when this page is in a frame.
    window.top.location.href = nextUrl;
  } else {
    show(failure, true);
    setBusy(false);
  }
}

for (const input of inputs) {
  input.addEventListener('input', () => {
    reformat(input);
    markInvalid(input, false);
  });
  input.addEventListener('blur', () => input.value && check(input));
}
form.addEventListener('submit', pay);
setBusy(false);

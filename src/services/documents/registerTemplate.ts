export const REGISTER_TEMPLATE = `<table>
  <thead>
    <tr>
      <th class="nowrap">{{labels.number}}</th>
      <th>{{labels.date}}</th>
      <th style="width: 26%">{{labels.donor}}</th>
      <th style="width: 15%">{{labels.purpose}}</th>
      <th>{{labels.mode}}</th>
      <th style="width: 15%">{{labels.collector}}</th>
      <th class="number">{{labels.amount}}</th>
    </tr>
  </thead>
  {{#rows}}
  <tbody class="unbroken{{#isCancelled}} cancelled{{/isCancelled}}">
    <tr>
      <td class="nowrap"{{#note}} rowspan="2"{{/note}}>{{number}}</td>
      <td class="nowrap">{{date}}</td>
      <td>{{donorName}}</td>
      <td>{{purpose}}</td>
      <td class="nowrap">{{mode}}{{#reference}}<br><small>{{reference}}</small>{{/reference}}</td>
      <td>{{collectorName}}</td>
      <td class="number">{{#isCancelled}}<s>{{amount}}</s>{{/isCancelled}}{{^isCancelled}}{{amount}}{{/isCancelled}}</td>
    </tr>
    {{#note}}<tr><td colspan="6">{{note}}</td></tr>{{/note}}
  </tbody>
  {{/rows}}
</table>
<div class="unbroken">
  <h2>{{labels.totalsByMode}}</h2>
  <table>
    <tr><th>{{labels.mode}}</th><th class="number">{{labels.receipts}}</th><th class="number">{{labels.amount}}</th></tr>
    {{#totalRows}}
    <tr class="{{className}}"><td>{{label}}</td><td class="number">{{receiptCount}}</td><td class="number">{{amount}}</td></tr>
    {{/totalRows}}
  </table>
  <div class="signatures">{{#signatories}}<p>{{.}}</p>{{/signatories}}</div>
</div>`;
